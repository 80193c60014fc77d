// Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
// Wejście: n (co najmniej 1), a potem n liczb.
// Wyjście: największa suma, a pod nią indeksy końców fragmentu.
program Main;

{$mode objfpc}{$H+}

type
  TSubarray = record
    Sum: Int64;
    Left, Right: Integer;
  end;

// Tablica Values nie może być pusta.
function FindMaximumSubarray(const Values: array of Integer): TSubarray;
var
  CurrentSum: Int64;
  Start, I: Integer;
begin
  Result.Sum := Values[0];
  Result.Left := 0;
  Result.Right := 0;
  // Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
  CurrentSum := Values[0];
  Start := 0;
  for I := 1 to High(Values) do
  begin
    // Przedłużać opłaca się tylko fragment o dodatniej sumie.
    if CurrentSum > 0 then
      CurrentSum := CurrentSum + Values[I]
    else
    begin
      CurrentSum := Values[I];
      Start := I;
    end;
    if CurrentSum > Result.Sum then
    begin
      Result.Sum := CurrentSum;
      Result.Left := Start;
      Result.Right := I;
    end;
  end;
end;

var
  Values: array of Integer;
  Count, I: Integer;
  Best: TSubarray;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  Best := FindMaximumSubarray(Values);

  WriteLn(Best.Sum);
  WriteLn(Best.Left, ' ', Best.Right);
end.
