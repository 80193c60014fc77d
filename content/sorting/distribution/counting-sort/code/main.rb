# Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
# Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
# Wyjście: posortowane liczby w jednym wierszu.

def counting_sort(values)
  return [] if values.empty?

  # Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
  minimum, maximum = values.minmax
  counts = Array.new(maximum - minimum + 1, 0)
  values.each { |value| counts[value - minimum] += 1 }

  # Blok danej wartości zaczyna się za wszystkimi mniejszymi.
  positions = [0]
  counts.each { |count| positions << (positions.last + count) }

  # Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
  result = Array.new(values.size)
  values.each do |value|
    result[positions[value - minimum]] = value
    positions[value - minimum] += 1
  end
  result
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts counting_sort(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
