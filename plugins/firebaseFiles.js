const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON || undefined;
const iosFirebaseFile = process.env.GOOGLE_SERVICE_INFO_PLIST || undefined;

module.exports = {
  androidFirebaseFile,
  iosFirebaseFile,
  hasFirebaseFiles: Boolean(androidFirebaseFile || iosFirebaseFile),
};
