// A target is something that can be reported: `{ targetType, targetId, groupId?, person? }`.

export const senderOf = (message) => ({
  id: message.senderId,
  displayName: message.senderName,
  photoUrl: message.senderPhotoUrl,
  isDeleted: message.senderDeleted,
});

export const authorOf = (writing) => ({
  id: writing.authorId,
  displayName: writing.authorName,
  photoUrl: writing.authorPhotoUrl,
  isDeleted: writing.authorDeleted,
});

export const messageTarget = (message) => ({
  targetType: 'message',
  targetId: message.id,
  person: senderOf(message),
  body: message.body,
  imageUrl: message.imageUrl,
});

export const boardTarget = (writing) => ({
  targetType: writing.postId ? 'comment' : 'post',
  targetId: writing.id,
  person: authorOf(writing),
  body: writing.body,
  pinned: writing.pinned,
});
