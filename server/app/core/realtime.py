import socketio

NAMESPACE = "/"
MAX_CLIENT_MESSAGE_BYTES = 4096


def create_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    redis_options = {"socket_connect_timeout": 1}
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=(
            socketio.AsyncRedisManager(redis_url, redis_options=redis_options)
            if redis_url
            else None
        ),
        # Long polling would need process affinity in the load balancer.
        transports=["websocket"],
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        # The default same-origin check refuses Android clients behind a TLS proxy.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        # Handles each client's messages in order, so a leave cannot overtake its join.
        async_handlers=False,
    )
