export const chat = {
  "header": {
    "people_one": "{{count}} person",
    "people_other": "{{count}} people",
    "bots_one": "{{count}} bot",
    "bots_other": "{{count}} bots",
    "botsOnline_one": "{{count}} bot online",
    "botsOnline_other": "{{count}} bots online",
    "botsOffline_one": "{{count}} bot offline",
    "botsOffline_other": "{{count}} bots offline",
    "someBotsOnline": "{{online}} of {{total}} bots online",
    "info": "Chat info",
    "fallbackTitle": "Chat"
  },
  "stream": {
    "emptyTitle": "No messages yet",
    "emptyMessage": "Write the first one below.",
    "emptyMessageWithBot": "Write a message, or type / to see what the machine can do.",
    "newMessages": "New messages",
    "jumpToLatest": "Jump to latest",
    "loadFailed": "Could not load more messages",
    "loading": "Loading messages"
  },
  "message": {
    "bot": "Bot",
    "alarm": "Alarm",
    "sent": "Sent",
    "pinned": "Pinned",
    "options": "Message options",
    "showOriginal": "Show the message from {{name}}",
    "linkFailed": "Could not open this link.",
    "replies_one": "{{count}} reply",
    "replies_other": "{{count}} replies"
  },
  "status": {
    "pending": "pending",
    "notSent": "Not sent",
    "waiting": "Waiting for {{name}}",
    "noResponse": "Bot did not respond",
    "mayHaveRun": "It may have run – check the machine",
    "botError": "Bot reported an error",
    "done": "Done",
    "uploading": "Uploading",
    "cancelUpload": "Cancel upload"
  },
  "menu": {
    "reply": "Reply",
    "copy": "Copy",
    "pin": "Pin",
    "unpin": "Unpin",
    "createTask": "Create task from message",
    "discard": "Delete unsent message"
  },
  "mention": {
    "sendMessage": "Send a message",
    "online": "Online",
    "offline": "Offline",
    "you": "That is you"
  },
  "composer": {
    "label": "Message",
    "placeholderWithCommands": "Message, / for commands",
    "send": "Send",
    "attach": "Attach photo or video",
    "takePhoto": "Take photo",
    "recordVideo": "Record video",
    "chooseFromGallery": "Choose from gallery",
    "removeAttachment": "Remove attachment {{position}}",
    "attachmentLimit": "A message holds up to {{limit}} photos or videos.",
    "cancelReply": "Cancel reply",
    "tooLong_one": "{{count}} character too long",
    "tooLong_other": "{{count}} characters too long",
    "noBot": "No bot in this chat",
    "suggestions": "Suggestions",
    "saveFailed": "Could not save the message. Free some space and try again.",
    "placeholderPost": "Write a post",
    "placeholderReply": "Write a reply"
  },
  "media": {
    "photo": "Photo",
    "video": "Video",
    "openPhoto": "Open photo",
    "playVideo": "Play video",
    "unavailable": "Photo not loaded",
    "videoFailed": "Could not play this video.",
    "pickFailed": "Could not get the photo or video. Try again.",
    "tooLarge": {
      "image": "A photo over {{limit}} MB was left out.",
      "video": "A video over {{limit}} MB was left out."
    },
    "tooMany_one": "There was room for only one more.",
    "tooMany_other": "There was room for only {{count}} more."
  },
  "viewer": {
    "position": "{{position}} of {{total}}",
    "previous": "Previous",
    "next": "Next",
    "zoom": "Zoom in or out"
  },
  "permission": {
    "camera": {
      "title": "Camera access is off",
      "message": "To take photos and videos, allow the camera for Shiftwire in Settings."
    },
    "gallery": {
      "title": "Photo access is off",
      "message": "To choose from your gallery, allow photos for Shiftwire in Settings."
    },
    "openSettings": "Open Settings",
    "notNow": "Not now"
  },
  "errors": {
    "topic_archived": "This topic is archived.",
    "media_not_found": "A photo or video is no longer on the server.",
    "media_too_large": "A photo or video is too large.",
    "media_unsupported": "This kind of photo or video is not supported.",
    "media_store_unavailable": "The server cannot store files right now.",
    "file_missing": "A photo or video is no longer on this phone."
  }
};
