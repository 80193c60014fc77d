// Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
// Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
// Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TPolicy = (Fcfs, Sjf, Srtf, RoundRobin);
  TProcess = record
    Arrival, Burst: Int64;
  end;
  TTimes = array of Int64;

// Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń.
function ScheduleProcesses(const Processes: array of TProcess;
  Policy: TPolicy; Quantum: Int64): TTimes;
var
  Remaining: TTimes = nil;
  Ready: array of Integer = nil;
  Next, Current: Integer;
  Time, Duration: Int64;

  procedure AdmitArrivals;
  begin
    while (Next < Length(Processes)) and (Processes[Next].Arrival <= Time) do
    begin
      Remaining[Next] := Processes[Next].Burst;
      Insert(Next, Ready, Length(Ready));
      Inc(Next);
    end;
  end;

  // Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
  function IsShorter(A, B: Integer): Boolean;
  begin
    if Remaining[A] = Remaining[B] then
      Exit(A < B);
    Result := Remaining[A] < Remaining[B];
  end;

  function TakeProcess: Integer;
  var
    Best, I: Integer;
  begin
    Best := 0;
    if Policy in [Sjf, Srtf] then
      for I := 1 to High(Ready) do
        if IsShorter(Ready[I], Ready[Best]) then
          Best := I;
    Result := Ready[Best];
    Delete(Ready, Best, 1);
  end;

begin
  Result := nil;
  SetLength(Result, Length(Processes));
  SetLength(Remaining, Length(Processes));
  Next := 0;
  Time := 0;
  while (Length(Ready) > 0) or (Next < Length(Processes)) do
  begin
    if Length(Ready) = 0 then
    begin
      Time := Processes[Next].Arrival;
      AdmitArrivals;
    end;
    Current := TakeProcess;

    Duration := Remaining[Current];
    if Policy = RoundRobin then
      Duration := Min(Duration, Quantum)
    else if (Policy = Srtf) and (Next < Length(Processes)) then
      Duration := Min(Duration, Processes[Next].Arrival - Time);
    Inc(Time, Duration);
    Dec(Remaining[Current], Duration);

    // Nowe procesy stają w kolejce przed wywłaszczonym.
    AdmitArrivals;
    if Remaining[Current] > 0 then
      Insert(Current, Ready, Length(Ready))
    else
      Result[Current] :=
        Time - Processes[Current].Arrival - Processes[Current].Burst;
  end;
end;

var
  Processes: array of TProcess = nil;
  WaitingTimes: TTimes;
  Policy: TPolicy;
  Quantum: Int64;
  N, I: Integer;
begin
  Read(N, Quantum);
  SetLength(Processes, N);
  for I := 0 to N - 1 do
    Read(Processes[I].Arrival, Processes[I].Burst);
  for Policy in TPolicy do
  begin
    WaitingTimes := ScheduleProcesses(Processes, Policy, Quantum);
    for I := 0 to N - 1 do
    begin
      if I > 0 then
        Write(' ');
      Write(WaitingTimes[I]);
    end;
    WriteLn;
  end;
end.
