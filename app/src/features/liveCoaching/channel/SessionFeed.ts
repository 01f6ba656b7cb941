import { ApiError } from '@cricket/core/contracts/ApiError';
import {
  getSessionChannelPath,
  type ClientEvent,
  type Message,
  type Presence,
  type ServerEvent,
} from '@cricket/core/contracts/live';
import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import { sortShots } from '@cricket/core/sessions/sortShots';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { UnsentChat } from '../../../database/unsentChat';
import { ChannelClient, type ChannelDependencies } from './ChannelClient';

export const SEND_TIMEOUT_MS = 8000;

export interface OutgoingMessage {
  id: string;
  text: string;
  state: 'sending' | 'failed';
  /** Why the server refused the message. */
  reason?: string;
}

export interface FeedState {
  connection: 'joining' | 'joined' | 'rejoining';
  /** The server's reason for refusing or ending the latest connection, unless it is temporary. */
  refusal: ApiError | null;
  presence: Presence | null;
  /** Null until the history has arrived. */
  messages: Message[] | null;
  /** The messages that the server has not confirmed, oldest first. */
  outgoingMessages: OutgoingMessage[];
  /** The text being typed. It is kept here so that it outlives the chat's view. */
  draft: string;
  /** Like `shots` and `lastReceived`, sent only to the coach. */
  session: Session | null;
  /** In the order played. */
  shots: Shot[];
  /** The one shot whose motion came through the channel. */
  lastReceived: ShotWithMotion | null;
  /** The player's latest shot, until the server confirms it and thereby every earlier one. */
  unconfirmedShotId: string | null;
}

const NO_DATA = { presence: null, messages: null, session: null, shots: [], lastReceived: null };

function applyShotChanges(
  state: FeedState,
  { session, isSnapshot, shots, deletedShotIds, lastMotion }: ServerEvent & { type: 'shots' },
): Partial<FeedState> {
  const outdatedIds = new Set([...deletedShotIds, ...shots.map(({ id }) => id)]);
  const keptShots = isSnapshot ? [] : state.shots.filter(({ id }) => !outdatedIds.has(id));
  const allShots = sortShots([...keptShots, ...shots]);
  const shot = shots.at(-1);
  // Keeping the motion's identity stops a change to a known shot from replaying the latest swing.
  const hasNewMotion =
    shot && lastMotion && shot === allShots.at(-1) && shot.id !== state.lastReceived?.shot.id;
  return {
    session,
    shots: allShots,
    lastReceived: hasNewMotion ? { shot, motion: lastMotion } : state.lastReceived,
  };
}

/** What one member, player or coach, knows of a session's channel. */
export class SessionFeed {
  readonly store = createStore<FeedState>(() => ({
    ...NO_DATA,
    connection: 'joining',
    refusal: null,
    outgoingMessages: [],
    draft: '',
    unconfirmedShotId: null,
  }));
  private readonly client: ChannelClient;
  private readonly sendTimersByMessageId = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    dependencies: ChannelDependencies,
    readonly sessionId: string,
  ) {
    this.client = new ChannelClient(dependencies, getSessionChannelPath(sessionId), {
      onEvent: (event) => this.handleEvent(event),
      onDisconnect: (error) => this.handleDisconnect(error),
    });
  }

  joinChannel(): void {
    this.client.joinChannel();
  }

  leaveChannel(): void {
    this.client.leaveChannel();
    this.store.setState({ connection: 'joining', presence: null });
    for (const id of this.sendTimersByMessageId.keys()) this.failMessage(id);
  }

  sendEvent(event: ClientEvent & { type: 'shot' | 'status' }): void {
    if (event.type === 'shot') this.store.setState({ unconfirmedShotId: event.shot.id });
    this.client.sendEvent(event);
  }

  setDraft(draft: string): void {
    this.store.setState({ draft });
  }

  /** Pass the `id` of a failed message to send it again. The server stores each id once. */
  sendMessage(text: string, id: string = createUuid()): void {
    this.discardMessage(id);
    this.store.setState(({ outgoingMessages }) => ({
      outgoingMessages: [...outgoingMessages, { id, text, state: 'sending' }],
    }));
    this.sendTimersByMessageId.set(
      id,
      setTimeout(() => this.failMessage(id), SEND_TIMEOUT_MS),
    );
    this.client.sendEvent({ type: 'message', id, text });
  }

  discardMessage(id: string): void {
    this.clearSendTimer(id);
    this.store.setState(({ outgoingMessages }) => ({
      outgoingMessages: outgoingMessages.filter((message) => message.id !== id),
    }));
  }

  /** Adds the messages of an earlier feed as failed ones, unless the history already has them. */
  restoreUnsentChat(chat: UnsentChat): void {
    const { messages, outgoingMessages, draft } = this.store.getState();
    const failedMessages = chat.outgoingMessages
      .filter(({ id }) => !messages?.some((message) => message.id === id))
      .map(({ id, text }): OutgoingMessage => ({ id, text, state: 'failed' }));
    this.store.setState({
      outgoingMessages: [...failedMessages, ...outgoingMessages],
      draft: chat.draft + draft,
    });
  }

  discardUnsentChat(): void {
    this.store.setState({ outgoingMessages: [], draft: '' });
  }

  private handleEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'joined':
        this.store.setState({ connection: 'joined', refusal: null });
        return this.resendMessages();
      case 'shots':
        return this.store.setState((state) => applyShotChanges(state, event));
      case 'shotReceived':
        return this.confirmShot(event.id);
      case 'messages':
        return this.addMessages(event.messages);
      case 'messageRejected':
        return this.failMessage(event.id, event.reason);
      case 'presence':
        return this.store.setState({ presence: event.presence });
    }
  }

  private handleDisconnect(error: unknown): void {
    const isRefusal = error instanceof ApiError && !error.isTemporary;
    this.store.setState({
      connection: 'rejoining',
      ...(isRefusal ? { ...NO_DATA, refusal: error } : { presence: null }),
    });
  }

  private confirmShot(id: string): void {
    if (this.store.getState().unconfirmedShotId === id)
      this.store.setState({ unconfirmedShotId: null });
  }

  /** A rejoin sends the whole history again. */
  private addMessages(received: Message[]): void {
    const receivedIds = new Set(received.map(({ id }) => id));
    for (const id of receivedIds) this.clearSendTimer(id);
    this.store.setState(({ messages, outgoingMessages }) => ({
      messages: [...(messages ?? []).filter(({ id }) => !receivedIds.has(id)), ...received],
      outgoingMessages: outgoingMessages.filter(({ id }) => !receivedIds.has(id)),
    }));
  }

  /** A failed message is left for the user, because late advice would be about the wrong shot. */
  private resendMessages(): void {
    for (const { id, text, state } of this.store.getState().outgoingMessages) {
      if (state === 'sending') this.client.sendEvent({ type: 'message', id, text });
    }
  }

  private failMessage(id: string, reason?: string): void {
    this.clearSendTimer(id);
    this.store.setState(({ outgoingMessages }) => ({
      outgoingMessages: outgoingMessages.map((message) =>
        message.id === id ? { ...message, state: 'failed', reason } : message,
      ),
    }));
  }

  private clearSendTimer(id: string): void {
    clearTimeout(this.sendTimersByMessageId.get(id));
    this.sendTimersByMessageId.delete(id);
  }
}
