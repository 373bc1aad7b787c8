// Every translation, by language and section.
import enCommon from './locales/en/common.json';
import enErrors from './locales/en/errors.json';
import enTime from './locales/en/time.json';
import enTabs from './locales/en/tabs.json';
import enAuth from './locales/en/auth.json';
import enArea from './locales/en/area.json';
import enPrivacy from './locales/en/privacy.json';
import enChat from './locales/en/chat.json';
import enPhotos from './locales/en/photos.json';
import enMap from './locales/en/map.json';
import enWeather from './locales/en/weather.json';
import enFavorites from './locales/en/favorites.json';
import enNotifications from './locales/en/notifications.json';
import enProfile from './locales/en/profile.json';
import enSafety from './locales/en/safety.json';
import enSettings from './locales/en/settings.json';
import esCommon from './locales/es/common.json';
import esErrors from './locales/es/errors.json';
import esTime from './locales/es/time.json';
import esTabs from './locales/es/tabs.json';
import esAuth from './locales/es/auth.json';
import esArea from './locales/es/area.json';
import esPrivacy from './locales/es/privacy.json';
import esChat from './locales/es/chat.json';
import esPhotos from './locales/es/photos.json';
import esMap from './locales/es/map.json';
import esWeather from './locales/es/weather.json';
import esFavorites from './locales/es/favorites.json';
import esNotifications from './locales/es/notifications.json';
import esProfile from './locales/es/profile.json';
import esSafety from './locales/es/safety.json';
import esSettings from './locales/es/settings.json';
import deCommon from './locales/de/common.json';
import deErrors from './locales/de/errors.json';
import deTime from './locales/de/time.json';
import deTabs from './locales/de/tabs.json';
import deAuth from './locales/de/auth.json';
import deArea from './locales/de/area.json';
import dePrivacy from './locales/de/privacy.json';
import deChat from './locales/de/chat.json';
import dePhotos from './locales/de/photos.json';
import deMap from './locales/de/map.json';
import deWeather from './locales/de/weather.json';
import deFavorites from './locales/de/favorites.json';
import deNotifications from './locales/de/notifications.json';
import deProfile from './locales/de/profile.json';
import deSafety from './locales/de/safety.json';
import deSettings from './locales/de/settings.json';
import frCommon from './locales/fr/common.json';
import frErrors from './locales/fr/errors.json';
import frTime from './locales/fr/time.json';
import frTabs from './locales/fr/tabs.json';
import frAuth from './locales/fr/auth.json';
import frArea from './locales/fr/area.json';
import frPrivacy from './locales/fr/privacy.json';
import frChat from './locales/fr/chat.json';
import frPhotos from './locales/fr/photos.json';
import frMap from './locales/fr/map.json';
import frWeather from './locales/fr/weather.json';
import frFavorites from './locales/fr/favorites.json';
import frNotifications from './locales/fr/notifications.json';
import frProfile from './locales/fr/profile.json';
import frSafety from './locales/fr/safety.json';
import frSettings from './locales/fr/settings.json';

export const resources = {
  en: {
    translation: {
      common: enCommon,
      errors: enErrors,
      time: enTime,
      tabs: enTabs,
      auth: enAuth,
      area: enArea,
      privacy: enPrivacy,
      chat: enChat,
      photos: enPhotos,
      map: enMap,
      weather: enWeather,
      favorites: enFavorites,
      notifications: enNotifications,
      profile: enProfile,
      safety: enSafety,
      settings: enSettings,
    },
  },
  es: {
    translation: {
      common: esCommon,
      errors: esErrors,
      time: esTime,
      tabs: esTabs,
      auth: esAuth,
      area: esArea,
      privacy: esPrivacy,
      chat: esChat,
      photos: esPhotos,
      map: esMap,
      weather: esWeather,
      favorites: esFavorites,
      notifications: esNotifications,
      profile: esProfile,
      safety: esSafety,
      settings: esSettings,
    },
  },
  de: {
    translation: {
      common: deCommon,
      errors: deErrors,
      time: deTime,
      tabs: deTabs,
      auth: deAuth,
      area: deArea,
      privacy: dePrivacy,
      chat: deChat,
      photos: dePhotos,
      map: deMap,
      weather: deWeather,
      favorites: deFavorites,
      notifications: deNotifications,
      profile: deProfile,
      safety: deSafety,
      settings: deSettings,
    },
  },
  fr: {
    translation: {
      common: frCommon,
      errors: frErrors,
      time: frTime,
      tabs: frTabs,
      auth: frAuth,
      area: frArea,
      privacy: frPrivacy,
      chat: frChat,
      photos: frPhotos,
      map: frMap,
      weather: frWeather,
      favorites: frFavorites,
      notifications: frNotifications,
      profile: frProfile,
      safety: frSafety,
      settings: frSettings,
    },
  },
};
