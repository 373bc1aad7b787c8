// The release entry: reads the settings, builds the real adapters and listens.
import { APP_REDIRECT_URI } from '@hereabouts/common';
import { createServer } from './app';
import { systemClock } from './core/clock';
import { closeOnSignal, handleCrashes } from './core/lifetime';
import { createLog } from './core/logging';
import { createSmtpMailer } from './core/mail';
import { readSettings, StartupError } from './core/settings';
import { openImageStore } from './features/images/open-store';
import { createRelaySender } from './features/notifications/relay';
import { createJsonWeather } from './features/weather/json-source';

try {
  const settings = readSettings(process.env);
  const log = createLog();
  handleCrashes(log);
  const server = await createServer(settings, {
    clock: systemClock,
    log,
    imageStore: await openImageStore(settings, log),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    weather: settings.WEATHER_URL
      ? createJsonWeather(settings.WEATHER_URL, settings.WEATHER_FIELDS)
      : undefined,
    pushSender: settings.PUSH_RELAY_URL
      ? createRelaySender({ url: settings.PUSH_RELAY_URL, iosTopic: settings.APP_ID })
      : undefined,
    redirectUris: [APP_REDIRECT_URI],
    corsOrigins: [],
  });
  await server.core.jobs.start();
  await server.listen();
  closeOnSignal(log, () => server.close());
  log.info({ port: settings.PORT }, 'Listening');
} catch (failure) {
  console.error(failure instanceof StartupError ? failure.message : failure);
  process.exit(1);
}
