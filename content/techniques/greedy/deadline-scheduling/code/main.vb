' Szeregowanie jednodniowych zadań z terminami: plan o największym zysku.
' Wejście: n, a potem n par „termin zysk” (liczby dodatnie).
' Wyjście: łączny zysk, a pod nim numery zadań w kolejności wykonywania.
Option Strict On
Option Infer On

Imports System
Imports System.Linq

Class Job
    Public Property Id As Integer
    Public Property Deadline As Integer
    Public Property Profit As Long
End Class

Module Program
    ' Zwraca ostatni wolny dzień nie późniejszy niż day albo wartownika 0.
    Function FindFreeDay(parents As Integer(), day As Integer) As Integer
        While parents(day) <> day
            ' Skracamy ścieżkę, żeby następne szukanie trwało krócej.
            parents(day) = parents(parents(day))
            day = parents(day)
        End While
        Return day
    End Function

    ' Zwraca wybrane zadania w kolejności wykonywania.
    Function ScheduleJobs(jobs As Job()) As Job()
        Dim n As Integer = jobs.Length
        Dim slots(n) As Job
        Dim parents As Integer() = Enumerable.Range(0, n + 1).ToArray()
        Dim sorted = jobs.OrderByDescending(Function(job) job.Profit)
        For Each job As Job In sorted
            ' Na n zadań wystarczy n dni, więc dalsze terminy obcinamy.
            Dim day As Integer = FindFreeDay(parents, Math.Min(job.Deadline, n))
            If day > 0 Then
                slots(day) = job
                parents(day) = day - 1
            End If
        Next
        Return slots.Where(Function(job) job IsNot Nothing).ToArray()
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim jobs(n - 1) As Job
        For i As Integer = 0 To n - 1
            jobs(i) = New Job With {
                .Id = i,
                .Deadline = Integer.Parse(tokens(2 * i + 1)),
                .Profit = Long.Parse(tokens(2 * i + 2))
            }
        Next

        Dim schedule As Job() = ScheduleJobs(jobs)

        Dim ids = schedule.Select(Function(job) job.Id)
        Console.WriteLine(schedule.Sum(Function(job) job.Profit))
        Console.WriteLine(String.Join(" ", ids))
    End Sub
End Module
