import type { Language } from '@diwan/contract';

import type { Mail } from '../../adapters/mailer/Mailer';

/** Neither the subject nor the body names the app: someone else may read the member's inbox. */
const MAIL_TEXTS: Record<Language, { subject: string; body: string }> = {
  en: {
    subject: 'Your code',
    body: 'This code is valid for 10 minutes. Do not share it. If you did not ask for it, ignore this email.',
  },
  de: {
    subject: 'Dein Code',
    body: 'Dieser Code gilt 10 Minuten. Gib ihn nicht weiter. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.',
  },
  tr: {
    subject: 'Kodun',
    body: 'Bu kod 10 dakika geçerlidir. Kimseyle paylaşma. Sen istemediysen bu e-postayı yok say.',
  },
  ku: {
    subject: 'Koda te',
    body: 'Ev kod 10 deqeyan derbasdar e. Wê bi kesî re parve neke. Heke te ew nexwestibe, guh nede vê e-nameyê.',
  },
  ckb: {
    subject: 'کۆدەکەت',
    body: 'ئەم کۆدە بۆ ١٠ خولەک کار دەکات. بە کەسی مەدە. ئەگەر داوات نەکردووە، ئەم ئیمەیڵە پشتگوێ بخە.',
  },
  ar: {
    subject: 'رمزك',
    body: 'هذا الرمز صالح لمدة 10 دقائق. لا تشاركه مع أحد. إذا لم تطلبه فتجاهل هذه الرسالة.',
  },
};

export function buildSignInMail(email: string, language: Language, code: string): Mail {
  const { subject, body } = MAIL_TEXTS[language];
  return { to: email, subject, text: `${code}\n\n${body}\n` };
}
