import type { SharingService } from '../../src/services/types';

export const browserSharing: SharingService = {
  shareText: async (text) => window.alert(text),

  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};
