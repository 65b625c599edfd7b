import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as z from 'zod';
import { create } from 'zustand';

import type { LangCode } from '@/domain/languages';
import { switchLocale } from '@/lib/i18n';
import { LANG_CHOICES, pickLocale, type LangChoice } from '@/lib/i18n/locale';

const CHOICE_KEY = 'saywren.interfaceLang';
const choiceSchema = z.enum(LANG_CHOICES).catch('device');

interface InterfaceLang {
  choice: LangChoice;
  /** The language on the screen. */
  lang: LangCode;
}

/** Belongs to the device, so it outlives a sign-out. */
export const useInterfaceLang = create<InterfaceLang>(() => ({ choice: 'device', lang: 'en' }));

async function show(choice: LangChoice): Promise<void> {
  const locale = pickLocale(choice, getLocales());
  await switchLocale(locale);
  useInterfaceLang.setState({ choice, lang: locale.lang });
}

export async function restoreInterfaceLang(): Promise<void> {
  await show(choiceSchema.parse(await AsyncStorage.getItem(CHOICE_KEY)));
}

/** Fails, and changes nothing, if a browser cannot fetch the language's texts. */
export async function chooseInterfaceLang(choice: LangChoice): Promise<void> {
  await show(choice);
  await AsyncStorage.setItem(CHOICE_KEY, choice);
}
