import type { SecureStorage } from '@/services/secure-storage';

export function createPreviewSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  };
}
