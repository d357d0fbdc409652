declare module '*/build/licences' {
  export const licences: import('../../core/settings/licences').Licences;
}
