"""The `flask catalog` commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from flask.cli import AppGroup
from sqlalchemy.exc import OperationalError

from fretleaf.catalog.importing.records import InvalidSourceError, Source
from fretleaf.catalog.importing.service import CatalogImport
from fretleaf.catalog.locking import lock_catalog
from fretleaf.catalog.service import SongNotFoundError, remove_songs

catalog_commands = AppGroup("catalog", help="Maintain the song catalog.")


@contextmanager
def exit_on_failure() -> Iterator[None]:
    """Print an expected failure as one line, without a traceback."""
    try:
        yield
    except (InvalidSourceError, SongNotFoundError, OSError) as error:
        raise click.ClickException(str(error)) from error
    except OperationalError as error:
        reason = str(error.orig).partition("\n")[0]
        raise click.ClickException(f"PostgreSQL failed; check DATABASE_URL ({reason})") from error


@catalog_commands.command("import")
@click.argument("path", type=click.Path(exists=True, resolve_path=True, path_type=Path))
def run_import(path: Path) -> None:
    """Import JSON Lines, or ChordPro and text files, from a file, directory or ZIP archive.

    Exits with status 1 if a song was refused; the other songs are still imported.
    """
    catalog_import = CatalogImport(
        source=Source(path, click.format_filename(path.name), click.format_filename(path.parent)),
        report_rejection=lambda rejection: click.echo(rejection, err=True),
        report_progress=lambda counts: click.echo(f"Importing: {counts}", err=True),
    )
    with exit_on_failure(), lock_catalog() as connection:
        counts = catalog_import.run(connection)
    click.echo(f"Done: {counts}")
    if counts.refused_count:
        raise SystemExit(1)


@catalog_commands.command("remove")
@click.argument("song_ids", nargs=-1, required=True)
def run_removal(song_ids: tuple[str, ...]) -> None:
    """Remove songs by id. If one id is unknown, nothing is removed."""
    with exit_on_failure():
        remove_songs(list(song_ids))
    click.echo(f"Done: {len(set(song_ids)):,} removed")
