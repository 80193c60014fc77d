' Przydział procesora: symulacja FCFS, SJF, SRTF i Round Robin.
' Wejście: n i kwant, potem n par (zgłoszenie, praca) w kolejności zgłoszeń.
' Wyjście: dla każdej strategii wiersz z czasami oczekiwania procesów.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Enum Policy
    Fcfs
    Sjf
    Srtf
    RoundRobin
End Enum

Structure Process
    Public Arrival As Long
    Public Burst As Long
End Structure

Module Program
    Sub AdmitArrivals(processes As Process(), time As Long,
                      pending As Queue(Of Integer), ready As List(Of Integer))
        While pending.Any() AndAlso processes(pending.Peek()).Arrival <= time
            ready.Add(pending.Dequeue())
        End While
    End Sub

    ' Zwraca czasy oczekiwania procesów podanych w kolejności zgłoszeń.
    Function ScheduleProcesses(processes As Process(), policy As Policy,
                               quantum As Long) As Long()
        Dim remaining As Long() =
            processes.Select(Function(process) process.Burst).ToArray()
        Dim waitingTimes(processes.Length - 1) As Long
        Dim pending As New Queue(Of Integer)(
            Enumerable.Range(0, processes.Length))
        Dim ready As New List(Of Integer)
        Dim time As Long = 0
        While ready.Any() OrElse pending.Any()
            If Not ready.Any() Then
                time = processes(pending.Peek()).Arrival
                AdmitArrivals(processes, time, pending, ready)
            End If
            Dim current As Integer = ready(0)
            If policy = Policy.Sjf OrElse policy = Policy.Srtf Then
                ' Remis wygrywa mniejszy numer, czyli wcześniejsze zgłoszenie.
                current = ready.MinBy(Function(id) (remaining(id), id))
            End If
            ready.Remove(current)

            Dim duration As Long = remaining(current)
            If policy = Policy.RoundRobin Then
                duration = Math.Min(duration, quantum)
            ElseIf policy = Policy.Srtf AndAlso pending.Any() Then
                Dim nextArrival As Long = processes(pending.Peek()).Arrival
                duration = Math.Min(duration, nextArrival - time)
            End If
            time += duration
            remaining(current) -= duration

            ' Nowe procesy stają w kolejce przed wywłaszczonym.
            AdmitArrivals(processes, time, pending, ready)
            If remaining(current) > 0 Then
                ready.Add(current)
            Else
                With processes(current)
                    waitingTimes(current) = time - .Arrival - .Burst
                End With
            End If
        End While
        Return waitingTimes
    End Function

    Function ReadNumbers() As Long()
        Dim tokens As String() = Console.ReadLine().Split(
            " "c, StringSplitOptions.RemoveEmptyEntries)
        Return Array.ConvertAll(tokens, Function(token) Long.Parse(token))
    End Function

    Sub Main()
        Dim header As Long() = ReadNumbers()
        Dim processes(CInt(header(0)) - 1) As Process
        Dim quantum As Long = header(1)
        For i As Integer = 0 To processes.Length - 1
            Dim times As Long() = ReadNumbers()
            processes(i).Arrival = times(0)
            processes(i).Burst = times(1)
        Next
        For Each policy As Policy In [Enum].GetValues(Of Policy)()
            Dim waitingTimes As Long() =
                ScheduleProcesses(processes, policy, quantum)
            Console.WriteLine(String.Join(" ", waitingTimes))
        Next
    End Sub
End Module
