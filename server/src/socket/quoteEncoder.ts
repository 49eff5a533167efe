import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { Encoder, PacketType, type Packet } from 'socket.io-parser';
import { serializeQuotes } from '../quotes/serializeQuotes';

/** Writes socket.io's standard format, reusing the JSON of each quote across clients. */
export class QuoteEncoder extends Encoder {
  override encode(packet: Packet): unknown[] {
    if (packet.type !== PacketType.EVENT) return super.encode(packet);

    const [eventName, ...quotes] = packet.data as [string, ...Quote[]];
    if (eventName !== 'quote') return super.encode(packet);
    return [`${PacketType.EVENT}["quote",${serializeQuotes(quotes)}]`];
  }
}
