' Różnica dat: liczy dni między datami kalendarza gregoriańskiego.
' Wejście: q, a potem q par dat, każda data jako dzień, miesiąc i rok.
' Wyjście: dla każdej pary liczba dni albo BRAK, gdy data jest błędna.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    ReadOnly MonthLengths As Integer() =
        {31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31}

    Structure CalendarDate
        Public Day As Integer
        Public Month As Integer
        Public Year As Integer
    End Structure

    Function IsLeapYear(year As Integer) As Boolean
        Return (year Mod 4 = 0 AndAlso year Mod 100 <> 0) OrElse
            year Mod 400 = 0
    End Function

    Function GetMonthLength(month As Integer, year As Integer) As Integer
        If month = 2 AndAlso IsLeapYear(year) Then
            Return 29
        End If
        Return MonthLengths(month - 1)
    End Function

    Function IsValidDate(value As CalendarDate) As Boolean
        If value.Year < 1 OrElse value.Month < 1 OrElse value.Month > 12 Then
            Return False
        End If
        Return value.Day >= 1 AndAlso
            value.Day <= GetMonthLength(value.Month, value.Year)
    End Function

    ' Dzień 1 stycznia roku 1 ma numer 1.
    Function GetDayNumber(value As CalendarDate) As Integer
        Dim years As Integer = value.Year - 1
        Dim leapDays As Integer = years \ 4 - years \ 100 + years \ 400
        Dim days As Integer = 365 * years + leapDays
        ' Dzień przestępny bieżącego roku wchodzi do sumy razem z lutym.
        For month As Integer = 1 To value.Month - 1
            days += GetMonthLength(month, value.Year)
        Next
        Return days + value.Day
    End Function

    Function CountDaysBetween(first As CalendarDate,
                              second As CalendarDate) As Integer
        Return GetDayNumber(second) - GetDayNumber(first)
    End Function

    Function ReadDate(tokens As Queue(Of String)) As CalendarDate
        Return New CalendarDate With {
            .Day = Integer.Parse(tokens.Dequeue()),
            .Month = Integer.Parse(tokens.Dequeue()),
            .Year = Integer.Parse(tokens.Dequeue())
        }
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim queryCount As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To queryCount
            Dim first As CalendarDate = ReadDate(tokens)
            Dim second As CalendarDate = ReadDate(tokens)
            If IsValidDate(first) AndAlso IsValidDate(second) Then
                Console.WriteLine(CountDaysBetween(first, second))
            Else
                Console.WriteLine("BRAK")
            End If
        Next
    End Sub
End Module
