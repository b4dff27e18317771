{% extends "form.html" %}
{% block sections %}
  {% call fields.section("Details") %}
    {% for field in [form.name, form.plural_name, form.aisle] %}{{ fields.labelled_field(field, 4) }}{% endfor %}
    {% for field in [form.grams_per_piece, form.grams_per_ml] %}{{ fields.labelled_field(field, 6) }}{% endfor %}
  {% endcall %}
  {% call fields.section("Nutrition per 100 g", "Saving updates every recipe that uses this ingredient.") %}
    {% for field in [form.kcal, form.protein_g, form.carbs_g, form.fat_g] %}{{ fields.labelled_field(field, 3) }}{% endfor %}
  {% endcall %}
{% endblock %}
{% block aside %}
  {% call fields.section("Diets", "A recipe gets a diet’s tag when all its ingredients suit it. Vegan includes vegetarian and dairy-free.") %}
    <div class="chips">
      {% for field in [form.is_vegetarian, form.is_vegan, form.is_gluten_free, form.is_dairy_free] %}{{ fields.chip(field) }}{% endfor %}
    </div>
  {% endcall %}
{% endblock %}
