import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { isQueryTimeout } from './connectionErrors';
import type { Queryable } from './pool';

const RECONNECT_DELAY_MS = 500;
// Their sum is shorter than the app's request timeout, so that the app receives the 503.
const HEARTBEAT_INTERVAL_MS = 1_000;
const RESPONSE_TIMEOUT_MS = 7_000;

export interface ChannelSubscriber {
  onMessage(payload: string): void;
  /** Messages sent while the connection was down are lost, so the subscriber reloads its state. */
  onReconnect(): void;
}

/** Sends `payload` to every server. Inside a transaction, it is delivered at commit. */
export async function publishMessage(
  database: Queryable,
  channel: string,
  payload = '',
): Promise<void> {
  await database.query('SELECT pg_notify($1, $2)', [channel, payload]);
}

/** The server's one LISTEN connection, which reconnects when it is lost or stops answering. */
export class ChannelListener {
  /** False while the connection is known to be down. */
  isListening = false;
  private readonly subscribers = new Map<string, ChannelSubscriber>();
  private client: pg.Client | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private heartbeatTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: FastifyBaseLogger,
    /** A heartbeat waits for no lock, so its timeout distinguishes an outage from a slow query. */
    private readonly onHeartbeatTimeout: () => void,
  ) {}

  /** Sets the subscriber of `channel`. Call it before `connect`. */
  addSubscriber(channel: string, subscriber: ChannelSubscriber): void {
    this.subscribers.set(channel, subscriber);
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'hongpan_listener',
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    this.client = client;
    client.on('notification', ({ channel, payload }) => {
      this.subscribers.get(channel)?.onMessage(payload ?? '');
    });
    client.on('error', (error) => this.logger.warn(error, 'LISTEN connection failed'));
    client.once('end', () => this.scheduleReconnect());

    await client.connect();
    await this.listenToChannels(client);
    this.isListening = true;
  }

  /** Resolves once the subscribers have every message committed so far, if the connection is up. */
  async waitForPendingMessages(): Promise<void> {
    // PostgreSQL delivers pending notifications before it completes a query.
    await this.client
      ?.query('SELECT 1')
      .catch((error) => this.logger.warn(error, 'LISTEN connection does not answer'));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    clearTimeout(this.heartbeatTimer);
    await this.client?.end();
  }

  /** LISTEN is idempotent, so repeating it serves as the heartbeat. A failure ends `client`. */
  private async listenToChannels(client: pg.Client): Promise<void> {
    const channels = [...this.subscribers.keys()].map(pg.escapeIdentifier);
    try {
      await client.query(channels.map((channel) => `LISTEN ${channel};`).join(''));
    } catch (error) {
      await client.end();
      throw error;
    }
    this.heartbeatTimer = setTimeout(() => {
      this.listenToChannels(client).catch((error) => {
        this.logger.warn(error, 'LISTEN heartbeat failed');
        if (isQueryTimeout(error)) this.onHeartbeatTimeout();
      });
    }, HEARTBEAT_INTERVAL_MS);
  }

  private scheduleReconnect(): void {
    this.isListening = false;
    clearTimeout(this.heartbeatTimer);
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      this.connect().then(
        () => this.subscribers.forEach((subscriber) => subscriber.onReconnect()),
        // The failed client emits 'end', which schedules the next attempt.
        (error) => this.logger.warn(error, 'LISTEN reconnection failed'),
      );
    }, RECONNECT_DELAY_MS);
  }
}
