// Sortowanie grzebieniowe: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

procedure CombSort(var Values: array of Integer);
var
  Gap, I, Larger: Integer;
  Swapped: Boolean;
begin
  Gap := Length(Values);
  // Porządek potwierdza dopiero przebieg z odstępem 1 i bez zamian.
  repeat
    // Dzielimy odstęp przez 1,3, ale nie schodzimy poniżej 1.
    Gap := Int64(Gap) * 10 div 13;
    if Gap < 1 then
      Gap := 1;
    Swapped := False;
    for I := 0 to High(Values) - Gap do
      if Values[I] > Values[I + Gap] then
      begin
        Larger := Values[I];
        Values[I] := Values[I + Gap];
        Values[I + Gap] := Larger;
        Swapped := True;
      end;
  until (Gap = 1) and not Swapped;
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  CombSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
