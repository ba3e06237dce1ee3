.share-sheet {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0 16px;
  width: 100%;
  max-width: 430px;
  margin: auto auto 0;
  padding: 20px 24px;
  border-radius: 24px 24px 0 0;
  background: rgb(var(--card));
  color: rgb(var(--foreground));
}

.share-sheet small {
  color: rgb(var(--subtle));
}

.share-sheet button {
  grid-area: 1 / 2 / 3;
  min-height: 48px;
  color: rgb(var(--primary));
}
