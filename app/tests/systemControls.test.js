import { createPhone, phoneOf, server } from './support';

const tests = {
  android() {
    test('Back goes back a step in sign-in, and then leaves it', async () => {
      const phone = createPhone();
      phone.launch();
      await phone.tap('Profile');
      await phone.tap('Sign in');
      await phone.tap('Continue with email');
      await phone.type('Email address', 'back@example.com');
      await phone.tap('Send code');
      await phone.labelled('Six-digit code');
      phone.pressBack();
      expect((await phone.labelled('Email address')).props.value).toBe('back@example.com');
      phone.pressBack();
      await phone.see('Continue with email');
      phone.pressBack();
      await phone.until(() => expect(phone.route().name).toBe('Profile'));
    });

    test('Back goes back a step in a form, and at the first asks before it discards', async () => {
      const phone = await phoneOf(await server.person('Olga'), '/new-group');
      await phone.type('Group name', 'Sunday Five');
      await phone.tap('Next');
      await phone.labelled('Step 2 of 4');
      phone.pressBack();
      expect((await phone.labelled('Group name')).props.value).toBe('Sunday Five');
      phone.pressBack();
      await phone.see(/^Discard .*\?$/);
    });
  },

  ios() {
    test('a dialog keeps VoiceOver to itself, and closes at its escape gesture', async () => {
      const phone = await phoneOf(await server.person('Olga'), '/profile');
      const modals = () =>
        phone
          .views('View')
          .filter(({ props }) => props.accessibilityViewIsModal && props.onAccessibilityEscape);
      await phone.tap('Sign out');
      await phone.until(() => expect(modals()).toHaveLength(1));
      phone.fire(modals()[0], 'onAccessibilityEscape');
      await phone.until(() => expect(modals()).toHaveLength(0));
    });
  },
};

tests[process.env.EXPO_OS]();
