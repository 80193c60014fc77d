// Zbiory Mandelbrota i Julii: oblicza czas ucieczki dla każdego piksela.
// Wejście: wymiary i limit; lewy górny punkt i odstęp; M albo J a b.
// Wyjście: obraz PGM z czasami ucieczki (0 oznacza brak ucieczki).
program Main;

{$mode objfpc}{$H+}

// Bada orbitę punktu (X, Y) dla stałej c = (A, B).
function ComputeEscapeTime(X, Y, A, B: Double; Limit: Integer): Integer;
var
  NextX: Double;
  K: Integer;
begin
  for K := 1 to Limit do
  begin
    // Nowe Y trzeba obliczyć ze starego X.
    NextX := Sqr(X) - Sqr(Y) + A;
    Y := 2 * X * Y + B;
    X := NextX;
    // Orbita, która opuści koło o promieniu 2, już do niego nie wróci.
    if Sqr(X) + Sqr(Y) > 4 then
      Exit(K);
  end;
  Result := 0;
end;

var
  Width, Height, Limit, Row, Column: Integer;
  Left, Top, Step, X, Y: Double;
  A: Double = 0;
  B: Double = 0;
  Fractal: Char;
begin
  ReadLn(Width, Height, Limit);
  ReadLn(Left, Top, Step);
  Read(Fractal);
  if Fractal = 'J' then
    Read(A, B);

  WriteLn('P2');
  WriteLn(Width, ' ', Height);
  WriteLn(Limit);
  for Row := 0 to Height - 1 do
  begin
    Y := Top - Row * Step;
    for Column := 0 to Width - 1 do
    begin
      X := Left + Column * Step;
      if Column > 0 then
        Write(' ');
      if Fractal = 'J' then
        Write(ComputeEscapeTime(X, Y, A, B, Limit))
      else
        Write(ComputeEscapeTime(0, 0, X, Y, Limit));
    end;
    WriteLn;
  end;
end.
