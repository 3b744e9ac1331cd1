html {
  color-scheme: dark;
  background: #0b0d12;
  scrollbar-color: #2a3040 transparent;
  -webkit-font-smoothing: antialiased;
}

[role='dialog'] {
  outline: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition-duration: 0s !important;
  }
}
