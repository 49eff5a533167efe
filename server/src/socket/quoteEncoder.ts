import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { Encoder, PacketType, type Packet } from 'socket.io-parser';
import { serializeAfterComma } from '../quotes/serializeQuotes';

/** Writes socket.io's standard format, reusing the JSON of each quote across clients. */
export class QuoteEncoder extends Encoder {
  override encode(packet: Packet): unknown[] {
    if (packet.type !== PacketType.EVENT) return super.encode(packet);

    const [eventName, ...quotes] = packet.data as [string, ...Quote[]];
    if (eventName !== 'quote') return super.encode(packet);

    // Concatenation copies no characters. A joined copy would stay reachable from engine.io's
    // discarded write buffer, so the garbage collector would move every frame to the old generation.
    let frame = `${PacketType.EVENT}["quote"`;
    for (const quote of quotes) frame += serializeAfterComma(quote);
    return [`${frame}]`];
  }
}
