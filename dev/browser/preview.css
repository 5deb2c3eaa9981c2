/* A phone draws neither focus rings on inputs nor permanent scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
