import { decryptAttachment, type AttachmentSecret } from '@diwan/contract';

import { downloadMedia } from '../../api';
import { getPlatform } from '../../platform';

/** Photos and voice messages stay on the device only as ciphertext. */
export interface AttachmentLocation {
  userId: string;
  conversationId: string;
  messageId: string;
}

export interface Attachment extends AttachmentLocation {
  secret: AttachmentSecret;
  /** Null while the message is in the outbox. */
  mediaUrl: string | null;
}

/** A download that ends after its message was deleted must not bring the file back. */
const activeDownloadDirectories = new Set<string>();

function getAccountDirectory(userId: string): string {
  return `chats/${userId}`;
}

function getDirectory({ userId, conversationId, messageId }: AttachmentLocation): string {
  // The server supplies both ids, and a hostile one could send `..` to reach other files.
  const [conversationName, messageName] = [conversationId, messageId].map(id =>
    id.replace(/[^\w-]/g, '_'),
  );
  return `${getAccountDirectory(userId)}/${conversationName}/${messageName}`;
}

function getFilePath(location: AttachmentLocation): string {
  return `${getDirectory(location)}/ciphertext`;
}

export function saveAttachment(
  location: AttachmentLocation,
  ciphertext: Uint8Array,
): Promise<void> {
  return getPlatform().files.saveFile(getFilePath(location), ciphertext);
}

export function deleteAttachment(location: AttachmentLocation): Promise<void> {
  activeDownloadDirectories.delete(getDirectory(location));
  return getPlatform().files.deleteDirectory(getDirectory(location));
}

export function deleteAllAttachments(userId: string): Promise<void> {
  activeDownloadDirectories.clear();
  return getPlatform().files.deleteDirectory(getAccountDirectory(userId));
}

async function readStoredAttachment(attachment: Attachment): Promise<Uint8Array | null> {
  const { files, sodium } = getPlatform();
  const uri = await files.getFileUri(getFilePath(attachment));
  const ciphertext = await files.readBytes(uri).catch(() => null);
  return ciphertext && decryptAttachment(sodium, ciphertext, attachment.secret);
}

/** Resolves to the plaintext, or to null for a file that was altered. Rejects when the download fails. */
export async function loadAttachment(attachment: Attachment): Promise<Uint8Array | null> {
  const storedPlaintext = await readStoredAttachment(attachment);
  if (storedPlaintext || !attachment.mediaUrl) return storedPlaintext;

  const directory = getDirectory(attachment);
  activeDownloadDirectories.add(directory);
  const ciphertext = await downloadMedia(attachment.mediaUrl);
  const plaintext = decryptAttachment(getPlatform().sodium, ciphertext, attachment.secret);
  if (activeDownloadDirectories.delete(directory) && plaintext) {
    // On a full disk the attachment is still shown, and is downloaded again next time.
    await saveAttachment(attachment, ciphertext).catch(() => undefined);
  }
  return plaintext;
}
