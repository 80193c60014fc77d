# Sortowanie szybkie: porządkuje liczby całkowite niemalejąco.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

# Sortuje fragment od left do right włącznie, domyślnie całą tablicę.
def quicksort!(values, left = 0, right = values.size - 1)
  # Krótszą część sortuje rekurencja, a dłuższą pętla:
  # dzięki temu stos ma głębokość O(log n).
  while left < right
    split = partition!(values, left, right)
    if split - left < right - split
      quicksort!(values, left, split)
      left = split + 1
    else
      quicksort!(values, split + 1, right)
      right = split
    end
  end
  values
end

# Podział Hoare'a. Zwraca indeks, na którym kończy się lewa część.
def partition!(values, left, right)
  # Środek zaokrąglony w dół gwarantuje dwie niepuste części.
  pivot = values[(left + right) / 2]
  i = left
  j = right
  loop do
    # Oba indeksy stają też na elementach równych osiowemu,
    # więc powtórzenia rozkładają się na obie części.
    i += 1 while values[i] < pivot
    j -= 1 while values[j] > pivot
    return j if i >= j

    values[i], values[j] = values[j], values[i]
    i += 1
    j -= 1
  end
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts quicksort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
