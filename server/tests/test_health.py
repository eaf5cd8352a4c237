def test_get_health_returns_200_when_database_answers(client):
    assert client.get("/health").status_code == 200
