import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react(), babel({ plugins: ['@lingui/babel-plugin-lingui-macro'] })],
  resolve: { tsconfigPaths: true },
  server: { proxy: { '^/(operator|config|prices|sandbox)': `http://127.0.0.1:${process.env.PORT ?? 4_000}` } },
  build: { chunkSizeWarningLimit: 1_200 },
});
