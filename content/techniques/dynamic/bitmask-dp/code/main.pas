// Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
// Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
// Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
program Main;

{$mode objfpc}{$H+}

type
  TCosts = array of array of Integer;
  TAssignment = record
    Cost: Int64;
    Tasks: array of Integer;
  end;

function AssignTasks(const Costs: TCosts): TAssignment;
var
  BestCosts: array of Int64;
  LastTasks: array of Integer;
  N, FullMask, Mask, Remaining, Person, Task, Bit: Integer;
  Cost: Int64;
begin
  N := Length(Costs);
  FullMask := (1 shl N) - 1;
  SetLength(BestCosts, FullMask + 1);
  SetLength(LastTasks, FullMask + 1);
  for Mask := 1 to FullMask do
  begin
    // Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
    Person := PopCnt(DWord(Mask)) - 1;
    BestCosts[Mask] := High(Int64);
    for Task := 0 to N - 1 do
    begin
      Bit := 1 shl Task;
      if (Mask and Bit) = 0 then
        Continue;
      Cost := BestCosts[Mask xor Bit] + Costs[Person, Task];
      if Cost < BestCosts[Mask] then
      begin
        BestCosts[Mask] := Cost;
        LastTasks[Mask] := Task;
      end;
    end;
  end;
  Result.Cost := BestCosts[FullMask];

  // Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
  Result.Tasks := nil;
  SetLength(Result.Tasks, N);
  Remaining := FullMask;
  for Person := N - 1 downto 0 do
  begin
    Result.Tasks[Person] := LastTasks[Remaining];
    Remaining := Remaining xor (1 shl LastTasks[Remaining]);
  end;
end;

var
  Costs: TCosts;
  Best: TAssignment;
  N, Person, Task: Integer;
begin
  Read(N);
  SetLength(Costs, N, N);
  for Person := 0 to N - 1 do
    for Task := 0 to N - 1 do
      Read(Costs[Person, Task]);

  Best := AssignTasks(Costs);

  WriteLn(Best.Cost);
  for Person := 0 to N - 1 do
  begin
    if Person > 0 then
      Write(' ');
    Write(Best.Tasks[Person]);
  end;
  WriteLn;
end.
