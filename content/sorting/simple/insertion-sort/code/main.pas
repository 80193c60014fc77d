// Sortowanie przez wstawianie: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

procedure InsertionSort(var Values: array of Integer);
var
  I, J, Key: Integer;
begin
  // Elementy przed indeksem I są uporządkowane między sobą.
  for I := 1 to High(Values) do
  begin
    Key := Values[I];
    J := I;
    // Ustępują tylko większe elementy, więc równe zachowują kolejność.
    while (J > 0) and (Values[J - 1] > Key) do
    begin
      Values[J] := Values[J - 1];
      Dec(J);
    end;
    Values[J] := Key;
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

  InsertionSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
