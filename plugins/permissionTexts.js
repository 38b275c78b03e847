/** What iOS shows when it asks for a permission, by language and Info.plist key. */
const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Shiftwire uses the camera to take photos and videos for messages and tasks.',
    NSLocalNetworkUsageDescription: 'Shiftwire connects to your company’s server on the plant network.',
    NSMicrophoneUsageDescription:
      'Shiftwire uses the microphone to record the sound of videos that you send.',
    NSPhotoLibraryUsageDescription:
      'Shiftwire uses your photos and videos when you attach them to a message or a task.',
  },
  de: {
    NSCameraUsageDescription: 'Shiftwire nutzt die Kamera für Fotos und Videos in Nachrichten und Aufgaben.',
    NSLocalNetworkUsageDescription:
      'Shiftwire verbindet sich im Werksnetz mit dem Server Ihres Unternehmens.',
    NSMicrophoneUsageDescription: 'Shiftwire nutzt das Mikrofon für den Ton der Videos, die Sie senden.',
    NSPhotoLibraryUsageDescription:
      'Shiftwire nutzt Ihre Fotos und Videos, wenn Sie diese an eine Nachricht oder Aufgabe anhängen.',
  },
  es: {
    NSCameraUsageDescription: 'Shiftwire usa la cámara para hacer fotos y vídeos para mensajes y tareas.',
    NSLocalNetworkUsageDescription: 'Shiftwire se conecta al servidor de su empresa en la red de la planta.',
    NSMicrophoneUsageDescription: 'Shiftwire usa el micrófono para grabar el sonido de los vídeos que envía.',
    NSPhotoLibraryUsageDescription:
      'Shiftwire usa sus fotos y vídeos cuando los adjunta a un mensaje o a una tarea.',
  },
};

module.exports = { permissionTexts };
