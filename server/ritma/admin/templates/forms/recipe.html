{% extends "form.html" %}
{% block sections %}
  {% call fields.section("Details") %}
    {{ fields.labelled_field(form.title) }}
    {{ fields.labelled_field(form.servings, 6) }}
    {{ fields.labelled_field(form.duration_min, 6) }}
  {% endcall %}
  {% call fields.section("Ingredients", "Quantities are for all servings.") %}
    {{ fields.row_list(form.ingredients, labels, "Add an ingredient") }}
    <p class="form-hint mt-3">
      Not in the list? <a class="text-decoration-underline" href="{{ url_for('admin:create', identity='ingredients') }}" target="_blank">Create the ingredient in a new tab</a>.
    </p>
  {% endcall %}
  {% call fields.section("Method") %}{{ fields.labelled_field(form.steps) }}{% endcall %}
{% endblock %}
{% block aside %}
  {% if item and item.ingredients %}
    {% call fields.section("Per serving", "Worked out from the ingredients when you save.") %}
      {% for value, label in [(item.kcal, "kcal"), (item.protein_g ~ " g", "Protein"), (item.carbs_g ~ " g", "Carbs"), (item.fat_g ~ " g", "Fat")] %}
        <div class="col-3"><strong class="d-block fs-3">{{ value }}</strong>{{ label }}</div>
      {% endfor %}
      <div class="chips">
        {% for tag in item.diet_tags %}<span class="status-tag tone-success">{{ format_choice(tag) }}</span>{% endfor %}
      </div>
    {% endcall %}
  {% endif %}
{% endblock %}
