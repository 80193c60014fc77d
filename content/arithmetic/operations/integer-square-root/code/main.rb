# Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
# Wejście: q, a potem q nieujemnych liczb całkowitych.
# Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.

def integer_sqrt(n)
  return n if n < 2

  # Niezmiennik: left * left <= n < right * right.
  left = 1
  right = n
  while right - left > 1
    middle = (left + right) / 2
    # Liczby całkowite w Ruby się nie przepełniają, więc można mnożyć.
    if middle * middle <= n
      left = middle
    else
      right = middle
    end
  end
  left
end

def integer_sqrt_heron(n)
  return n if n < 2

  x = n / 2
  loop do
    y = (x + (n / x)) / 2
    # Przybliżenia maleją, dopóki x jest większe od wyniku.
    return x if y >= x

    x = y
  end
end

def main
  $stdin.read.split.drop(1).map(&:to_i).each do |n|
    puts "#{integer_sqrt(n)} #{integer_sqrt_heron(n)}"
  end
end

main if __FILE__ == $PROGRAM_NAME
