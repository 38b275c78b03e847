"""A pymodbus device with 100 addresses per table, on a loopback port or a serial port.

Each line of standard input is a JSON array [function code, address, values] that sets values.
Each write from a client is printed as "write <JSON>".
"""

import asyncio
import json
import sys

from pymodbus.datastore import ModbusSequentialDataBlock, ModbusServerContext, ModbusSlaveContext
from pymodbus.server.async_io import ModbusSerialServer, ModbusTcpServer

ADDRESS_COUNT = 100


class RecordingContext(ModbusSlaveContext):
    def setValues(self, function_code, address, values):
        print("write", json.dumps({"address": address, "values": values}), flush=True)
        super().setValues(function_code, address, values)


async def main(transport, location, initial_values):
    tables = {name: ModbusSequentialDataBlock(0, [0] * ADDRESS_COUNT) for name in ("co", "di", "hr", "ir")}
    device = RecordingContext(**tables, zero_mode=True)
    for update in json.loads(initial_values):
        ModbusSlaveContext.setValues(device, *update)
    context = ModbusServerContext(slaves={1: device}, single=False)

    if transport == "tcp":
        server = ModbusTcpServer(context, address=("127.0.0.1", int(location)), allow_reuse_address=True)
        server_task = asyncio.create_task(server.serve_forever())
        await asyncio.wait([server_task, server.serving], return_when=asyncio.FIRST_COMPLETED)
        if server_task.done():
            server_task.result()
    else:
        await ModbusSerialServer(context, port=location, baudrate=9600).start()
    print("ready", flush=True)

    while line := await asyncio.to_thread(sys.stdin.readline):
        ModbusSlaveContext.setValues(device, *json.loads(line))


asyncio.run(main(*sys.argv[1:]))
