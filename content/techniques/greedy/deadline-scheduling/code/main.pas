// Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
// Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
// Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TJob = record
    Id, Deadline, Profit: Integer;
  end;
  TJobs = array of TJob;
  TJobComparer = specialize TComparer<TJob>;
  TJobArrayHelper = specialize TArrayHelper<TJob>;

// Większy zysk idzie pierwszy.
function CompareProfits(constref A, B: TJob): Integer;
begin
  Result := CompareValue(B.Profit, A.Profit);
end;

// Zwraca ostatni wolny dzień nie późniejszy niż Day albo wartownika 0.
function FindFreeDay(var Parents: array of Integer; Day: Integer): Integer;
begin
  while Parents[Day] <> Day do
  begin
    // Skracamy ścieżkę, żeby następne szukanie trwało krócej.
    Parents[Day] := Parents[Parents[Day]];
    Day := Parents[Day];
  end;
  Result := Day;
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShuffleJobs(var Jobs: TJobs);
var
  Saved: TJob;
  I, J: Integer;
begin
  for I := High(Jobs) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Jobs[I];
    Jobs[I] := Jobs[J];
    Jobs[J] := Saved;
  end;
end;

// Zwraca wybrane zadania w kolejności wykonywania.
function ScheduleJobs(const Jobs: TJobs): TJobs;
var
  Sorted: TJobs;
  Slots: TJobs = nil;
  Parents: array of Integer = nil;
  Job: TJob;
  N, Day, ScheduledCount: Integer;
begin
  N := Length(Jobs);
  SetLength(Slots, N + 1);
  SetLength(Parents, N + 1);
  for Day := 0 to N do
    Parents[Day] := Day;

  Sorted := Copy(Jobs);
  ShuffleJobs(Sorted);
  TJobArrayHelper.Sort(Sorted, TJobComparer.Construct(@CompareProfits));
  for Job in Sorted do
  begin
    // Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
    Day := FindFreeDay(Parents, Min(Job.Deadline, N));
    if Day > 0 then
    begin
      Slots[Day] := Job;
      Parents[Day] := Day - 1;
    end;
  end;

  Result := nil;
  SetLength(Result, N);
  ScheduledCount := 0;
  for Day := 1 to N do
    if Parents[Day] <> Day then
    begin
      Result[ScheduledCount] := Slots[Day];
      Inc(ScheduledCount);
    end;
  SetLength(Result, ScheduledCount);
end;

var
  Jobs, Schedule: TJobs;
  Job: TJob;
  TotalProfit: Int64;
  N, I: Integer;
begin
  Read(N);
  SetLength(Jobs, N);
  for I := 0 to N - 1 do
  begin
    Jobs[I].Id := I;
    Read(Jobs[I].Deadline, Jobs[I].Profit);
  end;

  Schedule := ScheduleJobs(Jobs);

  TotalProfit := 0;
  for Job in Schedule do
    Inc(TotalProfit, Job.Profit);
  WriteLn(TotalProfit);
  for I := 0 to High(Schedule) do
  begin
    if I > 0 then
      Write(' ');
    Write(Schedule[I].Id);
  end;
  WriteLn;
end.
