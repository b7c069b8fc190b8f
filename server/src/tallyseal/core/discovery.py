"""Finds the conventionally named modules of every domain package."""

import importlib
import importlib.util
import pkgutil
from types import ModuleType

import tallyseal


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `tallyseal.<package>.<module_name>` from each package that has it, in name order."""
    qualified_names = [
        f"tallyseal.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(tallyseal.__path__)
        if package.ispkg
    ]
    return [
        importlib.import_module(name) for name in qualified_names if importlib.util.find_spec(name)
    ]
