"""Market rules and database queries, independent of HTTP."""
