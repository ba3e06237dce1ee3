CREATE TRIGGER contract_items_never_truncated BEFORE TRUNCATE ON contract_items
  FOR EACH STATEMENT EXECUTE FUNCTION keep_append_only();
