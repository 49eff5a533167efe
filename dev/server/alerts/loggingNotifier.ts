import {
  createSocketNotifier,
  type NotifierFactory,
} from '@hongpan/server/alerts/delivery/notifier';

/** Logs each call, and delivers it to the app's fake push service, which reads the socket. */
export const createLoggingNotifier: NotifierFactory = (context) => {
  const socketNotifier = createSocketNotifier(context);
  return {
    notify(token, payload) {
      console.log(`Push to ${token}: ${payload.title}`);
      return socketNotifier.notify(token, payload);
    },
  };
};
