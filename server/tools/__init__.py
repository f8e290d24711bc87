"""Tooling for tests, benchmarks and development. The server does not import it."""
