// Najdłuższy spójny podciąg niemalejący (przy remisie pierwszy).
// Wejście: n, a potem n liczb.
// Wyjście: długość podciągu, a pod nią jego elementy.
program Main;

{$mode objfpc}{$H+}

type
  TRun = record
    Start, Length: Integer;
  end;

function FindLongestRun(const Values: array of Integer): TRun;
var
  Start, RunLength, I: Integer;
begin
  Result.Start := 0;
  Result.Length := 0;
  Start := 0;
  for I := 0 to High(Values) do
  begin
    // Element mniejszy od poprzednika otwiera nową serię.
    if (I > 0) and (Values[I] < Values[I - 1]) then
      Start := I;
    // Mierzymy w każdym kroku, bo ostatniej serii nie kończy spadek.
    RunLength := I - Start + 1;
    if RunLength > Result.Length then
    begin
      Result.Start := Start;
      Result.Length := RunLength;
    end;
  end;
end;

var
  Values: array of Integer;
  Count, I: Integer;
  Run: TRun;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  Run := FindLongestRun(Values);

  WriteLn(Run.Length);
  for I := 0 to Run.Length - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[Run.Start + I]);
  end;
  WriteLn;
end.
