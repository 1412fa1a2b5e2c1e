"""Checks that PostgreSQL and Redis answer, and creates the database that DATABASE_URL names."""

from argparse import ArgumentParser

from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.databases import create_database, drop_database
from dev.settings import read_dev_settings


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=5).ping()
    except RedisError as error:
        raise SystemExit(f"Redis is unreachable; check REDIS_URL ({error})") from None


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    settings = read_dev_settings()

    database_name = make_url(settings["DATABASE_URL"]).database
    if not database_name:
        raise SystemExit("DATABASE_URL must end in a database name")
    check_redis(settings["REDIS_URL"])
    if arguments.reset:
        drop_database(database_name)
    create_database(database_name)


if __name__ == "__main__":
    main()
