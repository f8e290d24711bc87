"""Production settings. Gunicorn itself reads PORT and WEB_CONCURRENCY (the worker count)."""

import logging

from huespin_server.log_redaction import redact_request_details

wsgi_app = "wsgi:app"
# An invalid setting stops the server before it forks, and workers share the imported code.
preload_app = True
worker_class = "gthread"
threads = 4
control_socket_disable = True

accesslog = "-"
# The default format has the client address, the query string and the user agent.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(M)sms"
logging.getLogger("gunicorn.error").addFilter(redact_request_details)
