/**
 * Lets a listener request lost audio packets again. Opus FEC does not cover them: the speaker's
 * encoder adds it for the loss that the SFU reports, which is the loss of the uplink alone.
 */
export function enableAudioRetransmission(offerSdp: string): string {
  return offerSdp.replace(/^a=rtpmap:(\d+) opus\/.*$/gim, '$&\r\na=rtcp-fb:$1 nack');
}
