"""The `flask catalog` commands."""

from functools import partial
from pathlib import Path

import click
from flask.cli import AppGroup

from fretleaf.catalog.importing.records import InvalidSourceError, Source
from fretleaf.catalog.importing.service import CatalogImport
from fretleaf.catalog.service import SongNotFoundError, remove_songs

catalog_commands = AppGroup("catalog", help="Maintain the song catalog.")


@catalog_commands.command("import")
@click.argument("path", type=click.Path(exists=True, resolve_path=True, path_type=Path))
def run_import(path: Path) -> None:
    """Import JSON Lines, or ChordPro and text files, from a file, directory or ZIP archive.

    Exits with status 1 if a song was refused; the other songs are still imported.
    """
    print_to_stderr = partial(click.echo, err=True)
    catalog_import = CatalogImport(
        source=Source(path, click.format_filename(path.name), click.format_filename(path.parent)),
        report_rejection=print_to_stderr,
        report_progress=lambda counts: print_to_stderr(f"Importing: {counts}"),
    )
    try:
        counts = catalog_import.run()
    except (InvalidSourceError, OSError) as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Done: {counts}")
    if counts.refused_count:
        raise SystemExit(1)


@catalog_commands.command("remove")
@click.argument("song_ids", nargs=-1, required=True)
def run_removal(song_ids: tuple[str, ...]) -> None:
    """Remove songs by id. If one id is unknown, nothing is removed."""
    try:
        remove_songs(list(song_ids))
    except SongNotFoundError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Done: {len(set(song_ids)):,} removed")
