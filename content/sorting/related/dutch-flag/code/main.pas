// Flaga holenderska: dzieli liczby na mniejsze od x, równe x i większe.
// Wejście: n i x, a potem n liczb.
// Wyjście: granice [l, r) liczb równych x, a pod nimi tablica po podziale.
program Main;

{$mode objfpc}{$H+}

procedure SwapValues(var First, Second: Integer);
var
  Saved: Integer;
begin
  Saved := First;
  First := Second;
  Second := Saved;
end;

procedure PartitionDutchFlag(var Values: array of Integer; Pivot: Integer;
  out Left, Right: Integer);
var
  I: Integer;
begin
  // Mniejsze są przed Left, równe w [Left, I), a większe od Right.
  Left := 0;
  I := 0;
  Right := Length(Values);
  while I < Right do
    if Values[I] < Pivot then
    begin
      SwapValues(Values[I], Values[Left]);
      Inc(Left);
      Inc(I);
    end
    else if Values[I] > Pivot then
    begin
      // Z prawej przychodzi element niezbadany, więc I nie rośnie.
      Dec(Right);
      SwapValues(Values[I], Values[Right]);
    end
    else
      Inc(I);
end;

var
  Values: array of Integer;
  Count, Pivot, Left, Right, I: Integer;
begin
  Read(Count, Pivot);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  PartitionDutchFlag(Values, Pivot, Left, Right);

  WriteLn(Left, ' ', Right);
  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
