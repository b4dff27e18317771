from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("ritma"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(name: str, **context: object) -> str:
    return environment.get_template(name).render(context)
