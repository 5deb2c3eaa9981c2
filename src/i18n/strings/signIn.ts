import { defineStrings } from '../language';

export default defineStrings({
  en: {
    title: 'Sign in',
    benefits:
      'Keep your alarms on all your phones, vote in polls and manage your shop. No password needed.',
    withEmail: 'Sign in with email',
    google: 'Continue with Google',
    googleError: 'Google sign-in didn’t work. Try again or use your email.',
    email: 'Email address',
    emailPlaceholder: 'name@example.com',
    invalidEmail: 'Enter a valid email address.',
    sendCode: 'Send code',
    codeTitle: 'Check your email',
    codeMessage: 'We sent a code to {{email}}. It is valid for 10 minutes.',
    code: '6-digit code',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in {{seconds}} s.',
    codeResent: 'We sent a new code.',
    signUpTitle: 'One last step',
    signUpMessage:
      'By creating an account, you confirm that you are 18 or older and accept the terms of use.',
    noticeDeclaration: 'I have read the privacy notice.',
    consentDeclaration:
      'I consent to my date of birth and my poll votes being stored with my account (KVKK, GDPR).',
    createAccount: 'Create account',
  },
  tr: {
    title: 'Giriş yap',
    benefits:
      'Alarmlarınız tüm telefonlarınızda olsun, anketlere katılın, işletmenizi yönetin. Şifre gerekmez.',
    withEmail: 'E-posta ile giriş yap',
    google: 'Google ile devam et',
    googleError: 'Google ile giriş yapılamadı. Tekrar deneyin veya e-posta kullanın.',
    email: 'E-posta adresi',
    emailPlaceholder: 'adiniz@example.com',
    invalidEmail: 'Geçerli bir e-posta adresi girin.',
    sendCode: 'Kod gönder',
    codeTitle: 'E-postanızı kontrol edin',
    codeMessage: '{{email}} adresine bir kod gönderdik. Kod 10 dakika geçerlidir.',
    code: '6 haneli kod',
    resend: 'Yeni kod gönder',
    resendCountdown: '{{seconds}} sn sonra yeni kod isteyebilirsiniz.',
    codeResent: 'Yeni kod gönderildi.',
    signUpTitle: 'Son bir adım',
    signUpMessage:
      'Hesap oluşturarak 18 yaşını doldurduğunuzu onaylar ve kullanım koşullarını kabul edersiniz.',
    noticeDeclaration: 'Aydınlatma metnini okudum.',
    consentDeclaration:
      'Doğum tarihimin ve anket oylarımın hesabımla birlikte saklanmasına açık rıza veriyorum (KVKK, GDPR).',
    createAccount: 'Hesap oluştur',
  },
});
