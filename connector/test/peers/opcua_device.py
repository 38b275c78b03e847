"""An asyncua server on a loopback port that offers only signed and encrypted sessions.

Each line of standard input is a JSON array [variable name, value, status code name].
Each write from a client is printed as "write <JSON>".
"""

import asyncio
import json
import sys
from pathlib import Path

from asyncua import Server, ua
from asyncua.common.callback import CallbackType
from asyncua.crypto.cert_gen import setup_self_signed_certificate
from asyncua.crypto.permission_rules import User, UserRole
from cryptography.x509.oid import ExtendedKeyUsageOID

APPLICATION_URI = "urn:test:oven-server"
VARIABLES = {
    "Temperature": (180.1, ua.VariantType.Float),
    "Count": (-5_000_000_000, ua.VariantType.Int64),
    "DoorOpen": (False, ua.VariantType.Boolean),
    "Batch": ("B-17", ua.VariantType.String),
    "Setpoint": (1800, ua.VariantType.UInt16),
}


class PasswordUserManager:
    def get_user(self, iserver, username=None, password=None, certificate=None):
        return User(role=UserRole.User) if (username, password) == ("operator", "test-password") else None


def print_write(event, _dispatcher):
    if event.is_external:
        for item in event.request_params.NodesToWrite:
            print("write", json.dumps({"name": item.NodeId.Identifier, "value": item.Value.Value.Value}), flush=True)


async def main(port, directory, extra_namespace_count):
    key_file, certificate_file = Path(directory, "key.pem"), Path(directory, "certificate.der")
    usages = [ExtendedKeyUsageOID.SERVER_AUTH, ExtendedKeyUsageOID.CLIENT_AUTH]
    if not certificate_file.exists():
        await setup_self_signed_certificate(key_file, certificate_file, APPLICATION_URI, "localhost", usages, {})

    server = Server(user_manager=PasswordUserManager())
    await server.init()
    await server.set_application_uri(APPLICATION_URI)
    server.set_endpoint(f"opc.tcp://127.0.0.1:{port}")
    server.set_security_policy([ua.SecurityPolicyType.Basic256Sha256_SignAndEncrypt])
    await server.load_certificate(certificate_file)
    await server.load_private_key(key_file)

    for index in range(int(extra_namespace_count)):
        await server.register_namespace(f"urn:test:extra-{index}")
    namespace_index = await server.register_namespace("urn:test:oven")
    nodes = {}
    for name, (value, variant_type) in VARIABLES.items():
        node_id = ua.NodeId(name, namespace_index)
        nodes[name] = await server.nodes.objects.add_variable(node_id, name, value, variant_type)
    await nodes["Setpoint"].set_writable()
    server.subscribe_server_callback(CallbackType.PreWrite, print_write)

    async with server:
        print("ready", flush=True)
        while line := await asyncio.to_thread(sys.stdin.readline):
            name, value, status_name = json.loads(line)
            status_code = ua.StatusCode(getattr(ua.StatusCodes, status_name))
            data_value = ua.DataValue(ua.Variant(value, VARIABLES[name][1]), status_code)
            await server.write_attribute_value(nodes[name].nodeid, data_value)


asyncio.run(main(*sys.argv[1:]))
