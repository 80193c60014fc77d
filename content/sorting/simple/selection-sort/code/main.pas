// Sortowanie przez wybieranie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

procedure SelectionSort(var Values: array of Integer);
var
  I, J, MinIndex, Minimum: Integer;
begin
  // Przed indeksem I stoją najmniejsze elementy, już uporządkowane.
  for I := 0 to High(Values) - 1 do
  begin
    MinIndex := I;
    for J := I + 1 to High(Values) do
      if Values[J] < Values[MinIndex] then
        MinIndex := J;
    // Minimum znamy dopiero po obejrzeniu całej reszty tablicy.
    if MinIndex <> I then
    begin
      Minimum := Values[MinIndex];
      Values[MinIndex] := Values[I];
      Values[I] := Minimum;
    end;
  end;
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  SelectionSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
