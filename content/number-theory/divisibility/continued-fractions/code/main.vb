' Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
' Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
' Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Structure Convergent
    Public ReadOnly P, Q As Long

    Sub New(p As Long, q As Long)
        Me.P = p
        Me.Q = q
    End Sub

    Public Overrides Function ToString() As String
        Return $"{P}/{Q}"
    End Function
End Structure

Module Program
    Function ExpandContinuedFraction(m As Long, n As Long) As List(Of Long)
        Dim terms As New List(Of Long)
        While n <> 0
            Dim term As Long = m \ n
            Dim remainder As Long = m Mod n
            ' Operator \ zaokrągla w stronę zera, a trzeba zaokrąglić w dół.
            If remainder < 0 Then
                term -= 1
                remainder += n
            End If
            terms.Add(term)
            m = n
            n = remainder
        End While
        Return terms
    End Function

    Function ComputeConvergents(terms As List(Of Long)) As List(Of Convergent)
        Dim convergents As New List(Of Convergent)
        ' u i v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
        Dim u As New Convergent(0, 1)
        Dim v As New Convergent(1, 0)
        For Each term As Long In terms
            Dim w As New Convergent(term * v.P + u.P, term * v.Q + u.Q)
            convergents.Add(w)
            u = v
            v = w
        Next
        Return convergents
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To queryCount - 1
            Dim m As Long = Long.Parse(tokens(2 * i + 1))
            Dim n As Long = Long.Parse(tokens(2 * i + 2))
            Dim terms As List(Of Long) = ExpandContinuedFraction(m, n)
            Console.WriteLine(String.Join(" ", terms))
            Console.WriteLine(String.Join(" ", ComputeConvergents(terms)))
        Next
    End Sub
End Module
