from uuid import uuid4

from app.core.clock import get_current_time


def create_alarm_edit(updated_at=None, **overrides):
    edit = {
        "instrumentCode": "GRAM_GOLD",
        "side": "sell",
        "direction": "above",
        "target": 3000,
        "state": "active",
    }
    return edit | {"updatedAt": (updated_at or get_current_time()).isoformat()} | overrides


async def put_alarm(client, headers, alarm_id=None, **overrides):
    return await client.put(
        f"/v1/alarms/{alarm_id or uuid4()}", json=create_alarm_edit(**overrides), headers=headers
    )


async def list_alarm_values(client, headers, field_name):
    return [alarm[field_name] for alarm in (await client.get("/v1/alarms", headers=headers)).json()]


async def put_push_token(client, headers, token="phone-a"):
    body = {"token": token, "platform": "android", "environment": "production"}
    (await client.put("/v1/push-token", json=body, headers=headers)).raise_for_status()
