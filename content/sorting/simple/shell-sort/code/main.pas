// Sortowanie Shella: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

procedure ShellSort(var Values: array of Integer);
var
  Gap, I, J, Key: Integer;
begin
  // Odstępy Knutha: 1, 4, 13, 40... Dzielenie przez 3 cofa o jeden wyraz.
  Gap := 1;
  while Gap < Length(Values) div 3 do
    Gap := 3 * Gap + 1;
  while Gap >= 1 do
  begin
    // Przed indeksem I każda grupa (co Gap elementów) jest uporządkowana.
    for I := Gap to High(Values) do
    begin
      Key := Values[I];
      J := I;
      while (J >= Gap) and (Values[J - Gap] > Key) do
      begin
        Values[J] := Values[J - Gap];
        Dec(J, Gap);
      end;
      Values[J] := Key;
    end;
    Gap := Gap div 3;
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

  ShellSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
