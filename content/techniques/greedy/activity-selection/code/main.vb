' Wybór zajęć: najliczniejszy zbiór rozłącznych przedziałów [początek, koniec).
' Wejście: n, a potem n par „początek koniec”.
' Wyjście: liczba wybranych zajęć, a pod nią ich przedziały.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Structure Activity
    Public StartTime As Integer
    Public EndTime As Integer
End Structure

Module Program
    Function SelectActivities(activities As Activity()) As List(Of Activity)
        ' Najwcześniejszy koniec zostawia najwięcej czasu następnym zajęciom.
        Dim sorted = activities.OrderBy(Function(activity) activity.EndTime)
        Dim selected As New List(Of Activity)
        Dim lastEnd As Integer = Integer.MinValue
        For Each activity As Activity In sorted
            ' Równość jest dozwolona: koniec nie należy do przedziału.
            If activity.StartTime >= lastEnd Then
                selected.Add(activity)
                lastEnd = activity.EndTime
            End If
        Next
        Return selected
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim count As Integer = Integer.Parse(tokens(0))
        Dim activities(count - 1) As Activity
        For i As Integer = 0 To count - 1
            activities(i).StartTime = Integer.Parse(tokens(2 * i + 1))
            activities(i).EndTime = Integer.Parse(tokens(2 * i + 2))
        Next

        Dim selected = SelectActivities(activities)

        Console.WriteLine(selected.Count)
        For Each activity As Activity In selected
            Console.WriteLine($"{activity.StartTime} {activity.EndTime}")
        Next
    End Sub
End Module
